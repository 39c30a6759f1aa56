"""The production entry point of gunicorn, Celery and the `flask` command."""

from nozzlebook.production import create_production_app

app = create_production_app()
celery_app = app.extensions["celery"]

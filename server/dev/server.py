import errno
import os
from contextlib import suppress

import flask_migrate
from gevent.pywsgi import WSGIHandler

from dev.app import create_dev_app
from dev.databases import DatabaseSetupError, create_database_if_missing

HOST = "127.0.0.1"
DEFAULT_PORT = "5050"
DEFAULT_DATABASE_URL = "postgresql://localhost/nozzlebook_dev"


class RequestHandler(WSGIHandler):
    def handle_one_response(self) -> None:
        """Close a finished WebSocket, whose last frame gevent would parse as an HTTP request."""
        super().handle_one_response()
        if "Upgrade" in self.headers:
            self.close_connection = True


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url, "DATABASE_URL")
    except DatabaseSetupError as error:
        raise SystemExit(f"{error} The app runs without sync until then.") from None


def run_server() -> None:
    port = int(os.environ.get("PORT") or DEFAULT_PORT)
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    prepare_database(database_url)
    app = create_dev_app(database_url)
    with app.app_context():
        flask_migrate.upgrade()

    print(f"Sync server: http://{HOST}:{port}", flush=True)
    try:
        with suppress(KeyboardInterrupt):
            app.extensions["socketio"].run(app, host=HOST, port=port, handler_class=RequestHandler)
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        raise SystemExit(f"Port {port} is in use. Stop its process, or set PORT.") from None

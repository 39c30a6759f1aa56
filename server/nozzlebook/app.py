from flask import Response
from flask_mail import Mail
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from nozzlebook.accounts import routes as account_routes
from nozzlebook.auth import routes as auth_routes
from nozzlebook.context import Services
from nozzlebook.database import configure_database
from nozzlebook.entitlements import routes as entitlement_routes
from nozzlebook.entitlements.commands import entitlement_commands
from nozzlebook.error_handlers import handle_validation_error, register_error_handlers
from nozzlebook.errors import ErrorResponse
from nozzlebook.health import routes as health_routes
from nozzlebook.media import routes as media_routes
from nozzlebook.origins import OriginPolicy, configure_origins
from nozzlebook.rate_limits import configure_rate_limits
from nozzlebook.settings import Settings
from nozzlebook.sync import routes as sync_routes
from nozzlebook.sync.commands import dataset_commands
from nozzlebook.sync.live_updates import configure_live_updates
from nozzlebook.task_queue import configure_task_queue

# The push and media routes raise this limit for their own requests.
DEFAULT_MAX_BODY_BYTES = 256 * 1024

BLUEPRINTS = [
    health_routes.blueprint,
    auth_routes.blueprint,
    account_routes.blueprint,
    entitlement_routes.blueprint,
    sync_routes.blueprint,
    media_routes.blueprint,
]


def create_api() -> OpenAPI:
    """Return an app with the routes and their OpenAPI document, connected to nothing."""
    app = OpenAPI(
        "nozzlebook",
        info=Info(title="Nozzlebook API", version="1"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def create_app(settings: Settings, services: Services) -> OpenAPI:
    app = create_api()
    app.extensions.update(settings=settings, services=services)
    app.config["MAX_CONTENT_LENGTH"] = DEFAULT_MAX_BODY_BYTES
    app.after_request(add_security_headers)
    app.cli.add_command(entitlement_commands)
    app.cli.add_command(dataset_commands)

    origin_policy = OriginPolicy(settings.allowed_origins)
    Mail(app)
    register_error_handlers(app)
    configure_origins(app, origin_policy)
    configure_database(app, settings)
    configure_rate_limits(app, settings)
    configure_task_queue(app, settings)
    configure_live_updates(app, settings, origin_policy)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app

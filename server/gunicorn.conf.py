"""gunicorn loads this file from the working directory. Command-line options override it."""

import gc

wsgi_app = "nozzlebook.wsgi:app"
worker_class = "gevent"
workers = 2
# Each connected device holds one WebSocket and, while it syncs, one HTTP connection.
worker_connections = 4000
# Longer than a proxy's usual 60 s, so that the proxy never reuses a closed connection.
keepalive = 75
# psycopg selects its wait function on import, which must follow gevent's monkey-patching.
preload_app = False
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exclude the imported modules from garbage collection, which would rescan them in pushes."""
    gc.collect()
    gc.freeze()

"""Runs the development server: `python -m dev`."""

from gevent import monkey

# psycopg and the socket users must be imported after this call.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()

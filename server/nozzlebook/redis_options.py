# No request depends on Redis, so an unresponsive instance must not delay one for long.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}

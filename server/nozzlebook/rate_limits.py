"""Request rates per IP address and per account. Per-address limits are in `auth.attempts`."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, request
from flask_limiter import Limiter

from nozzlebook.auth.guards import get_current_session
from nozzlebook.context import get_settings
from nozzlebook.redis_options import REDIS_TIMEOUT_OPTIONS
from nozzlebook.settings import Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


limiter = Limiter(get_client_network, in_memory_fallback_enabled=True)

limit_code_requests = limiter.limit(lambda: get_settings().code_request_rate_per_ip)
limit_code_verifications = limiter.limit(lambda: get_settings().code_verification_rate_per_ip)
limit_account_requests = limiter.shared_limit(
    lambda: get_settings().request_rate_per_account,
    scope="account",
    key_func=lambda: str(get_current_session().account_id),
)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        **REDIS_TIMEOUT_OPTIONS,
    }
    limiter.init_app(app)

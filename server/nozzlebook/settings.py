"""Settings, read from the environment variable with the same name in upper case."""

from typing import Annotated, Literal

from limits import parse_many
from pydantic import AfterValidator, BeforeValidator, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def validate_rate(rate: str) -> str:
    """Raise ValueError at startup, since Flask-Limiter ignores a rate that it cannot parse."""
    parse_many(rate)
    return rate


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+\w+)?://")]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]
HttpUrl = Annotated[str, Field(pattern=r"^https?://")]
Origin = Annotated[str, Field(pattern=r"^https?://[^/*\s]+(:\*)?$")]
OriginList = Annotated[list[Origin], NoDecode, BeforeValidator(split_comma_separated)]
Rate = Annotated[str, AfterValidator(validate_rate)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    """The settings of `create_app`. docs/deployment.md describes each one."""

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    # None keeps rate limits, tasks and live updates inside one process.
    redis_url: RedisUrl | None
    redis_key_prefix: str = "nozzlebook"
    allowed_origins: OriginList = []
    trusted_proxy_count: int = Field(ge=0)

    code_requests_per_address_per_hour: int = Field(default=5, ge=1)
    code_failures_per_address_per_day: int = Field(default=20, ge=1)
    code_request_rate_per_ip: Rate = "20/hour"
    code_verification_rate_per_ip: Rate = "100/hour"
    request_rate_per_account: Rate = "1200/minute"
    account_quota_bytes: int = Field(default=5 * 1024**3, ge=1)


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    ca_file: FilePath | None = None
    timeout_seconds: float = Field(default=10, gt=0)


class S3Settings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: HttpUrl
    region: str = "us-east-1"
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr

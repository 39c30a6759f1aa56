import click
from flask.cli import AppGroup

from nozzlebook.accounts.repository import find_account, get_or_create_account
from nozzlebook.auth.schemas import normalize_email
from nozzlebook.entitlements.service import grant_pro, revoke_pro

entitlement_commands = AppGroup("pro", help="Grant and revoke Pro.")


def parse_email(value: str) -> str:
    try:
        return normalize_email(value)
    except ValueError:
        raise click.BadParameter(f"{value} is not an email address.") from None


@entitlement_commands.command("grant")
@click.argument("email", type=parse_email)
def run_grant(email: str) -> None:
    """Grant Pro to EMAIL, creating its account if necessary."""
    grant_pro(get_or_create_account(email).id)
    click.echo("Pro granted.")


@entitlement_commands.command("revoke")
@click.argument("email", type=parse_email)
def run_revoke(email: str) -> None:
    """Revoke every purchase and grant of EMAIL. Its records are kept."""
    account = find_account(email)
    if account is None:
        raise click.ClickException(f"No account has the address {email}.")
    revoke_pro(account.id)
    click.echo("Pro revoked.")

import click
from flask.cli import AppGroup
from sqlalchemy import func, update

from nozzlebook.accounts.models import Account
from nozzlebook.database import db

dataset_commands = AppGroup("datasets", help="Manage the accounts' dataset ids.")


@dataset_commands.command("rotate")
def rotate_datasets() -> None:
    """Make every device push all its records again. Run this after restoring a backup."""
    db.session.execute(update(Account).values(dataset_id=func.gen_random_uuid()))
    db.session.commit()
    click.echo("Dataset ids rotated.")

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from nozzlebook.redis_options import REDIS_TIMEOUT_OPTIONS
from nozzlebook.settings import Settings

HOURLY_TASK_NAMES = [
    "nozzlebook.auth.tasks.delete_expired_credentials",
    "nozzlebook.accounts.tasks.delete_abandoned_accounts",
    "nozzlebook.sync.tasks.purge_tombstones",
    "nozzlebook.media.tasks.delete_unreferenced_media",
]


def configure_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:tasks:",
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
        imports=[name.rpartition(".")[0] for name in HOURLY_TASK_NAMES],
        beat_schedule={
            name: {"task": name, "schedule": crontab(minute=index * 10)}
            for index, name in enumerate(HOURLY_TASK_NAMES)
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app

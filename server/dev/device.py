"""An API client with a token, a dataset id and a cursor, for tests and benchmarks."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

import httpx
from flask import Flask

from dev.sample_records import JsonObject
from nozzlebook.accounts.repository import get_or_create_account
from nozzlebook.auth.sessions import create_session
from nozzlebook.entitlements.service import grant_pro
from nozzlebook.sync.dataset import SCHEMA_VERSION


@dataclass
class Device:
    client: httpx.Client
    token: str
    dataset_id: str | None
    cursor: int = 0

    def send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        """Send a `bytes` body unchanged, and any other as JSON with its surrogates escaped."""
        return self.client.request(
            method,
            path,
            content=body if body is None or isinstance(body, bytes) else json.dumps(body),
            headers={"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"},
        )

    def send_push(self, records: Sequence[object]) -> httpx.Response:
        body = {"schemaVersion": SCHEMA_VERSION, "datasetId": self.dataset_id, "records": records}
        return self.send_request("POST", "/sync/push", body)

    def send_pull(self, since: int = 0) -> httpx.Response:
        query = f"schemaVersion={SCHEMA_VERSION}&datasetId={self.dataset_id}&since={since}"
        return self.send_request("GET", f"/sync/pull?{query}")

    def push_records(self, *records: object) -> list[JsonObject]:
        """Return the result of each record."""
        results: list[JsonObject] = self.send_push(records).raise_for_status().json()["results"]
        return results

    def pull_records(self) -> list[JsonObject]:
        """Return every record after the cursor, and advance it."""
        records: list[JsonObject] = []
        while True:
            page = self.send_pull(self.cursor).raise_for_status().json()
            records += page["records"]
            self.cursor = page["cursor"]
            if not page["hasMore"]:
                return records


def create_pro_device(app: Flask, client: httpx.Client, email: str) -> Device:
    """Create a session directly in the database of `app`, without the sign-in routes."""
    with app.app_context():
        account = get_or_create_account(email)
        token = create_session(account.id)
        grant_pro(account.id)
        return Device(client, token, str(account.dataset_id))

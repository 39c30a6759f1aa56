from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import TEST_DATABASE_URL
from dev.directory_media_storage import DirectoryMediaStorage
from dev.server import prepare_database
from tests.support.backend import EMAIL, OTHER_EMAIL
from tests.support.helpers import JPEG


def test_the_last_mail_of_an_address_has_its_code(database_url):
    client = create_dev_app(database_url).test_client()
    client.post("/auth/request", json={"email": EMAIL})
    client.post("/auth/request", json={"email": OTHER_EMAIL})

    code = client.get("/dev/last-mail", query_string={"email": EMAIL}).json["code"]

    assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_an_unreachable_server_exits_with_one_line(closed_port):
    with pytest.raises(SystemExit, match=r"\APostgreSQL does not answer .*set DATABASE_URL.*\Z"):
        prepare_database(f"postgresql://127.0.0.1:{closed_port}/nozzlebook_dev")


def test_an_unknown_role_exits_with_one_line_that_explains_its_creation():
    url = make_url(TEST_DATABASE_URL).set(username="unknown_role", password="unused")

    with pytest.raises(SystemExit, match=r"\A.*unknown_role.*createuser.*set DATABASE_URL=.*\Z"):
        prepare_database(url.render_as_string(hide_password=False))


@pytest.mark.parametrize("url", ["localhost", "postgresql://localhost", "postgresql://host:a/b"])
def test_a_malformed_database_url_exits_with_the_expected_form(url):
    with pytest.raises(SystemExit, match="DATABASE_URL must have the form"):
        prepare_database(url)


def test_the_media_directory_returns_a_written_file(tmp_path):
    storage, account_id, photo_id = DirectoryMediaStorage(tmp_path), uuid4(), uuid4()

    storage.write_file(account_id, photo_id, JPEG)

    assert storage.read_file(account_id, photo_id) == JPEG

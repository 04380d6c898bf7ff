import pytest

from dev.listeners import create_listener, get_port
from dev.settings import DevelopmentSettings
from dev.storage import StorageError, prepare_storage


@pytest.fixture
def closed_port():
    with create_listener() as listener:
        return get_port(listener)


def test_names_an_unreachable_database_in_one_line_without_its_password(closed_port):
    settings = DevelopmentSettings(database_url=f"postgresql://a:hunter2@127.0.0.1:{closed_port}/b")

    with pytest.raises(StorageError, match="DATABASE_URL") as error:
        prepare_storage(settings)

    assert "\n" not in str(error.value)
    assert "hunter2" not in str(error.value)


def test_names_an_unreachable_redis(closed_port):
    with pytest.raises(StorageError, match="REDIS_URL"):
        prepare_storage(DevelopmentSettings(redis_url=f"redis://127.0.0.1:{closed_port}"))

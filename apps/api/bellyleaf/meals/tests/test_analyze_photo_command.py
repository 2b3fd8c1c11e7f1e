import pytest
from django.core.management import CommandError, call_command

from bellyleaf.meals.tests.support import create_estimate_response
from tests.support import create_jpeg


@pytest.fixture
def photo_path(tmp_path):
    path = tmp_path / "meal.jpg"
    path.write_bytes(create_jpeg())
    return path


def test_command_prints_the_ranges(photo_path, model_endpoint, capsys):
    model_endpoint.return_value = create_estimate_response()

    call_command("analyze_photo", photo_path)

    assert "kcal: 140 to 260" in capsys.readouterr().out


def test_command_reports_the_failure_code(photo_path, model_endpoint):
    model_endpoint.respond(status_code=401)

    with pytest.raises(CommandError, match=r"model_refused: .* HTTP 401"):
        call_command("analyze_photo", photo_path)


def test_command_reports_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match="Cannot read photo_path"):
        call_command("analyze_photo", tmp_path / "missing.jpg")

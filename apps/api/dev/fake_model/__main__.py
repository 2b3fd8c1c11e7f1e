import os
from contextlib import suppress

from dev.fake_model.modes import ModelMode, set_model_mode
from dev.fake_model.server import FakeModelServer
from dev.ports import FAKE_MODEL_PORT

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
set_model_mode(ModelMode.NORMAL)

with FakeModelServer(FAKE_MODEL_PORT) as server, suppress(KeyboardInterrupt):
    server.serve_forever()

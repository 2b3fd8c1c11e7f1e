import pytest
from django.apps import apps
from django.db import models

from bellyleaf.account_data.registry import (
    EXPLICITLY_DELETED_MODELS,
    MODELS_WITHOUT_USER_DATA,
    USER_TABLES,
)
from bellyleaf.accounts.models import User


def get_foreign_keys(model):
    return [field for field in model._meta.local_fields if field.is_relation]


def test_every_model_is_registered():
    project_models = {
        model for model in apps.get_models() if model.__module__.startswith("bellyleaf.")
    }
    user_models = [table.model for table in USER_TABLES]

    missing_models = project_models.difference(
        user_models, EXPLICITLY_DELETED_MODELS, MODELS_WITHOUT_USER_DATA
    )

    assert not missing_models, "Add each of these models to bellyleaf/account_data/registry.py."


@pytest.mark.parametrize("model", MODELS_WITHOUT_USER_DATA)
def test_model_without_user_data_has_no_direct_or_indirect_user_reference(model):
    relations = [*get_foreign_keys(model), *model._meta.many_to_many]

    assert {field.related_model for field in relations} <= set(MODELS_WITHOUT_USER_DATA)


@pytest.mark.parametrize("table", USER_TABLES, ids=lambda table: table.model.__name__)
def test_every_user_foreign_key_is_purged_or_set_to_null(table):
    field_names = {
        field.name
        for field in get_foreign_keys(table.model)
        if field.related_model is User and field.remote_field.on_delete is not models.SET_NULL
    }

    assert field_names <= set(table.user_lookups)


def test_export_contains_every_registered_key(api_client):
    export_keys = {table.export_key for table in USER_TABLES if table.export_key}

    document = api_client.get("/me/export").json()

    assert export_keys <= set(document)

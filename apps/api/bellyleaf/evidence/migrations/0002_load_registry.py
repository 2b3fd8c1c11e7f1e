from django.db import migrations

from bellyleaf.evidence.registry import load_registry


class Migration(migrations.Migration):
    dependencies = [("evidence", "0001_initial")]

    operations = [migrations.RunPython(load_registry, migrations.RunPython.noop)]

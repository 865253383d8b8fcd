from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("sync", "0001_initial")]

    operations = [
        migrations.RunSQL(
            """UPDATE sync_syncedrecord SET data = '{"updatedAt": 0}' || data
            WHERE kind = 'photo'""",
            migrations.RunSQL.noop,
        )
    ]

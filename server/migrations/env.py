from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.database import Base, build_engine_url
from app.settings import DatabaseSettings

APP_DIRECTORY = Path(__file__).parent.parent / "app"

for models_path in sorted(APP_DIRECTORY.glob("*/models.py")):
    import_module(f"app.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

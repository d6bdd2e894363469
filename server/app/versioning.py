from app.errors import ApiError


def check_version(current_version: int, submitted_version: int | None) -> None:
    """Raise 409 for a stale save. Call it after `begin_change`, which makes the check atomic."""
    if submitted_version != current_version:
        message = f"version {submitted_version} is stale; the current version is {current_version}"
        raise ApiError(409, "version_conflict", message)

from app.scheduler import Job

JOBS: list[Job] = []

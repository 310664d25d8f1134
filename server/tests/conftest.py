from hypothesis import HealthCheck, settings

pytest_plugins = [
    "tests.fixtures.clock",
    "tests.fixtures.database",
    "tests.fixtures.factories",
    "tests.fixtures.clients",
    "tests.fixtures.field",
    "tests.fixtures.storage",
]

settings.register_profile(
    "seeded", derandomize=True, deadline=None, max_examples=30, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")

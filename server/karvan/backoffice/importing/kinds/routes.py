from operator import itemgetter
from pathlib import Path

from karvan.backoffice.importing.parsers import NumberParser, parse_date
from karvan.backoffice.importing.records import ChangeSet, get_table, load_records
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile
from karvan.visits.tables import RouteEntry

ROUTE_DAY = ("rep_id", "date", "weekday")
KEY = (*ROUTE_DAY, "outlet_id")

_SELECT_ASSIGNMENTS = "SELECT id, rep_id FROM outlet WHERE company_id = :company_id"


def import_routes(run: ImportRun, path: Path) -> Counts:
    columns = (
        Column("rep_id", ReferenceParser(run, "representatives"), required=True),
        Column("date", parse_date),
        Column("weekday", NumberParser(decimals=0, minimum=1, maximum=7)),
        Column("outlet_id", ReferenceParser(run, "outlets"), required=True),
        Column("order", NumberParser(decimals=0, maximum=1_000_000), required=True),
    )
    source = SourceFile(run, path, columns)
    assignments = dict(run.execute_sql(_SELECT_ASSIGNMENTS).tuples().all())
    today = run.get_company().get_today()
    records = []
    for row in source.read_rows(*KEY):
        stop = source.defaults | row.values
        is_past = stop["date"] is not None and stop["date"] < today
        if (stop["date"] is None) == (stop["weekday"] is None):
            source.add_error(row, "date", "exactly one of date and weekday is required")
        elif assignments[stop["outlet_id"]] != stop["rep_id"] and not is_past:
            source.add_error(
                row, "outlet_id", "is assigned to another representative; change rep_id in outlets"
            )
        else:
            records.append(stop | {"position": stop["order"]})

    table = get_table(RouteEntry)
    get_route_day = itemgetter(*ROUTE_DAY)
    route_days = set(map(get_route_day, records))
    stored = load_records(run, table, table.c.rep_id.in_({record["rep_id"] for record in records}))
    changes = ChangeSet(table)
    changes.replace_records((stop for stop in stored if get_route_day(stop) in route_days), records, KEY)
    counts = changes.save(run)
    if counts.changed:
        run.company_topics.add("route")
    return counts

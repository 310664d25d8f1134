from itertools import chain
from pathlib import Path

from karvan.backoffice.importing.parsers import parse_boolean, parse_id, parse_text
from karvan.backoffice.importing.records import ChangeSet, build_coded_values, get_table, load_company_records
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile
from karvan.equipment.tables import Equipment


def import_equipment(run: ImportRun, path: Path) -> Counts:
    columns = (
        Column("id", parse_id, required=True),
        Column("outlet_id", ReferenceParser(run, "outlets"), required=True),
        Column("name", parse_text, required=True),
        Column("serial_number", parse_id),
        Column("active", parse_boolean, default=True),
    )
    source = SourceFile(run, path, columns)
    stored_equipment = load_company_records(run, Equipment)
    defaults = build_coded_values(run, source.defaults)
    changes = ChangeSet(get_table(Equipment))
    for row in source.read_rows("id"):
        changes.add_record(
            stored_equipment.get(row.values["id"]), build_coded_values(run, row.values), defaults
        )

    run.changed_outlet_ids["outlets"].update(
        record["outlet_id"] for record in chain(changes.created, *changes.updated)
    )
    return changes.save(run)

"""Loads the back office's CSV and XLSX files. The entry point is `service.import_files`."""

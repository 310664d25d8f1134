PASSWORD = "correct horse"

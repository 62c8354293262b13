#!/usr/bin/env bash
# Writes the database at DATABASE_URL and the objects in STORAGE_DIRECTORY to a new directory. The server may be running.
set -euo pipefail
umask 077

backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?is required}" "${STORAGE_DIRECTORY:?is required}"

if [ ! -d "$STORAGE_DIRECTORY" ]; then
  echo "error: STORAGE_DIRECTORY $STORAGE_DIRECTORY is not a directory" >&2
  exit 1
fi

mkdir "$backup_directory"
# The database comes first: objects never change, so every object that the dump refers to is already complete.
pg_dump --format custom --file "$backup_directory/database.dump" --dbname "$DATABASE_URL"
# GNU tar exits with 1 if an upload or a deletion changed a directory meanwhile, and with 2 after an error.
tar --create --numeric-owner --file "$backup_directory/objects.tar" --directory "$STORAGE_DIRECTORY" . || [ $? -eq 1 ]
# Written last, so that restore.sh refuses an interrupted backup.
(cd "$backup_directory" && sha256sum database.dump objects.tar >SHA256SUMS)

echo "Backed up to $backup_directory. Restoring it requires the current ENCRYPTION_KEY."

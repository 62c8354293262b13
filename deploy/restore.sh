#!/usr/bin/env bash
# Restores a directory that backup.sh wrote into the empty database at DATABASE_URL and the empty STORAGE_DIRECTORY.
set -euo pipefail

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?is required}" "${STORAGE_DIRECTORY:?is required}"

exit_with_error() {
  echo "error: $1" >&2
  exit 1
}

(cd "$backup_directory" && sha256sum --check --quiet SHA256SUMS) ||
  exit_with_error "$backup_directory is incomplete or damaged"
table_count=$(psql --no-psqlrc --no-align --tuples-only --dbname "$DATABASE_URL" \
  --command "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'")
[ "$table_count" -eq 0 ] || exit_with_error "the database at DATABASE_URL has $table_count tables, expected 0"
mkdir -p "$STORAGE_DIRECTORY"
[ -z "$(ls -A "$STORAGE_DIRECTORY")" ] || exit_with_error "STORAGE_DIRECTORY $STORAGE_DIRECTORY is not empty"

pg_restore --no-owner --no-privileges --single-transaction --dbname "$DATABASE_URL" "$backup_directory/database.dump"
# For a role that is not a superuser, ANALYZE warns about every shared catalog that it skips.
psql --no-psqlrc --quiet --dbname "$DATABASE_URL" --command 'SET client_min_messages = error' --command 'ANALYZE'
tar --extract --numeric-owner --file "$backup_directory/objects.tar" --directory "$STORAGE_DIRECTORY"

echo "Restored $backup_directory. Run revoke-sessions before starting the server."

version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, url]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { column: profiles.language, go_type: vaiven/api.Language }
          - { column: fleet_drivers.last_seen_at, go_type: { import: time, type: Time, pointer: true } }
          - { column: notifications.category, go_type: vaiven/api.NotificationCategory }
          - { column: notifications.params, go_type: vaiven/internal/i18n.Params }
          - { column: notifications.amounts, go_type: { type: 'map[string]int64' } }
          - { column: driver_profiles.kind, go_type: vaiven/api.DriverKind }
          - { column: jobs.type, go_type: vaiven/api.JobType }
          - { column: jobs.status, go_type: vaiven/api.JobStatus }
          - { column: job_events.status, go_type: vaiven/api.JobStatus }
          - column: jobs.ride_class
            go_type: { import: vaiven/api, type: RideClass, pointer: true }
          - column: jobs.cancel_cause
            go_type: { import: vaiven/api, type: CancelCause, pointer: true }

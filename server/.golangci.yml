version: '2'

run:
  allow-parallel-runners: true

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [vaiven]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - gocognit
    - gocritic
    - modernize
    - nolintlint
    - revive
    - sloglint
    - unconvert
    - usestdlibvars
    - usetesting
  exclusions:
    presets: [std-error-handling]
  settings:
    gocognit:
      min-complexity: 25
    gocritic:
      # Test tables use keys with surrounding spaces on purpose.
      disabled-checks: [mapKey]
    revive:
      rules:
        - name: error-strings
        - name: exported
        - name: file-length-limit
          arguments: [{ max: 300 }]
        - name: indent-error-flow
        - name: package-comments
        - name: receiver-naming
        - name: unused-parameter
        - name: var-naming
    depguard:
      # Imports go one way: entries, app, httpapi, admin, auth, profile, chat | rating | share, fleet,
      # driver, restaurant, job, matching, geo, notification, realtime, media, db, then the leaf packages.
      # Each rule names the directories that may import a package, and denies it to the rest of internal/.
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: vaiven/dev, desc: production code must not import dev tooling }
            - { pkg: vaiven/test, desc: production code must not import test helpers }
            - { pkg: vaiven/bench, desc: production code must not import the benchmark }
        app:
          files:
            - '**/internal/**'
            - '!**/internal/{app}/**'
          deny:
            - pkg: vaiven/internal/app$
        httpapi:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi}/**'
          deny:
            - pkg: vaiven/internal/httpapi
        admin:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin}/**'
          deny:
            - pkg: vaiven/internal/admin
        auth:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth}/**'
          deny:
            - pkg: vaiven/internal/auth
        profile:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile}/**'
          deny:
            - pkg: vaiven/internal/profile
        chat-rating-share:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share}/**'
          deny:
            - pkg: vaiven/internal/chat
            - pkg: vaiven/internal/rating
            - pkg: vaiven/internal/share
        fleet:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet}/**'
          deny:
            - pkg: vaiven/internal/fleet
        driver:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver}/**'
          deny:
            - pkg: vaiven/internal/driver
        restaurant:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant}/**'
          deny:
            - pkg: vaiven/internal/restaurant
        job:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job}/**'
          deny:
            - pkg: vaiven/internal/job
        matching:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job,matching}/**'
          deny:
            - pkg: vaiven/internal/matching
        geo:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job,matching,geo}/**'
          deny:
            - pkg: vaiven/internal/geo
        notification:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job,matching,geo,notification}/**'
          deny:
            - pkg: vaiven/internal/notification
        realtime:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job,matching,geo,notification,realtime}/**'
          deny:
            - pkg: vaiven/internal/realtime
        media:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,admin,auth,profile,chat,rating,share,fleet,driver,restaurant,job,matching,geo,notification,realtime,media}/**'
          deny:
            - pkg: vaiven/internal/media

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

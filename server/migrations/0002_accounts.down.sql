DROP TABLE sessions, profiles;

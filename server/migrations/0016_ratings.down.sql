DROP TABLE job_ratings;

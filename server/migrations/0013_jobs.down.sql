DROP TABLE drop_code_attempts, offers, job_events, order_lines, food_orders, parcel_details, jobs;

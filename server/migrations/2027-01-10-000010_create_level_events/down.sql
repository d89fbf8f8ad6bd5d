DROP TABLE level_events;

DROP TABLE pending_alerts;

DROP TABLE queued_mails;

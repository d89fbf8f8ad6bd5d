DROP TABLE cartridges;

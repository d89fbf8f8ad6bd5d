DROP TABLE part_minimums;

-- An entry is read once, and compressing an import's ids takes longer than writing them.
ALTER TABLE work_search_queue ALTER work_ids SET STORAGE EXTERNAL;

-- With free space on its page, a new edition_count needs no new index entry.
ALTER TABLE works SET (fillfactor = 90);

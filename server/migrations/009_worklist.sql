-- Up Migration

-- Finds what a clinician's worklist has recently shown. Partial, so that other audit rows cost no more to write.
CREATE INDEX audit_events_listed_index ON audit_events (actor_id, patient_id, occurred_at) WHERE action LIKE '%.listed';

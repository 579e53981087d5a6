-- The receiver of the participant that one device ($2) has claimed in one group ($1).
SELECT
    g.draw_id,
    d.is_organizer AS "is_organizer?",
    d.revoked_participant_id AS "revoked_participant_id?",
    giver.id AS "participant_id?",
    receiver.id AS "receiver_id?",
    receiver.name AS "receiver_name?",
    receiver.photo_id AS "receiver_photo_id?",
    receiver.wish_items AS "receiver_wish_items?"
FROM groups g
LEFT JOIN devices d ON d.group_id = g.id AND d.secret_hash = $2
LEFT JOIN participants giver ON giver.group_id = g.id AND giver.claim_secret_hash = $2
LEFT JOIN assignments a ON a.giver_id = giver.id
LEFT JOIN participants receiver ON receiver.id = a.receiver_id
WHERE g.id = $1 AND g.expires_at > now()

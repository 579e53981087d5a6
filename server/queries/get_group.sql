-- Everything that one device ($2) sees of one group ($1), from a single snapshot.
SELECT
    g.name,
    g.budget_cents,
    g.currency,
    g.exchange_date,
    g.reveal_style AS "reveal_style: RevealStyle",
    g.join_code,
    g.created_at,
    g.expires_at,
    g.drawn_at,
    g.draw_id,
    d.is_organizer AS "is_organizer?",
    d.revoked_participant_id AS "revoked_participant_id?",
    claimed.id AS "participant_id?",
    to_json(ARRAY(
        SELECT json_build_object(
            'id', id, 'name', name, 'isClaimed', claim_secret_hash IS NOT NULL,
            'photoId', photo_id, 'seen', seen
        )
        FROM participants WHERE group_id = g.id ORDER BY insertion_order
    )) AS "participants!: Json<Vec<Participant>>",
    to_json(ARRAY(
        SELECT json_build_object('id', id, 'aId', a_id, 'bId', b_id)
        FROM exclusions WHERE group_id = g.id ORDER BY insertion_order
    )) AS "exclusions!: Json<Vec<Exclusion>>",
    to_json(ARRAY(
        SELECT json_build_object('id', id, 'name', name)
        FROM join_requests
        WHERE d.is_organizer AND group_id = g.id AND status = 'pending'
        ORDER BY insertion_order
    )) AS "join_requests!: Json<Vec<PendingJoinRequest>>"
FROM groups g
LEFT JOIN devices d ON d.group_id = g.id AND d.secret_hash = $2
LEFT JOIN participants claimed ON claimed.group_id = g.id AND claimed.claim_secret_hash = $2
WHERE g.id = $1 AND g.expires_at > now()

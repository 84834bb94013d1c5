-- The devices that accept pushes, each until its session expires.
CREATE VIEW push_targets AS
SELECT user_id, token, coalesce(push_tokens.language, users.language) AS language, expires_at
FROM users
JOIN sessions ON sessions.user_id = users.id
JOIN push_tokens ON push_tokens.session_id = sessions.id
WHERE is_push_enabled;

-- The language of the app on that phone. Null follows the account's language.
ALTER TABLE push_tokens ADD COLUMN language text CHECK (language IN ('en', 'fr'));

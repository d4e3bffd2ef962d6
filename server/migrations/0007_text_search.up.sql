CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes case and accents.
CREATE FUNCTION fold_text(value text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', value));

-- Returns one escaped LIKE pattern per word of query, longest first, for folded text.
-- A blank query gives a pattern that matches everything.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[] IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    FROM regexp_split_to_table(fold_text(query), '\s+') AS word
    ORDER BY length(word) DESC
);

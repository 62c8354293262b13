-- Appends to each lexeme a space and the first character of the next token, without its week prefix.
CREATE FUNCTION pg_temp.append_next_characters(search_vector tsvector) RETURNS tsvector LANGUAGE sql AS $$
  SELECT string_agg(format('''%s %s'':%s', lexeme, left(regexp_replace(next_lexeme, '^-?\d+:', ''), 1), token_position), ' ')::tsvector
  FROM (
    SELECT lexeme, token_position, lead(lexeme) OVER (ORDER BY token_position) AS next_lexeme
    FROM unnest(search_vector), unnest(positions) AS token_position
  ) AS tokens
$$;--> statement-breakpoint
UPDATE "messages" SET "search_vector" = pg_temp.append_next_characters("search_vector") WHERE length("search_vector") > 0;--> statement-breakpoint
UPDATE "tasks" SET "search_vector" = pg_temp.append_next_characters("search_vector") WHERE length("search_vector") > 0;--> statement-breakpoint
UPDATE "files" SET "search_vector" = pg_temp.append_next_characters("search_vector") WHERE length("search_vector") > 0;

DROP FUNCTION build_search_patterns, fold_text;

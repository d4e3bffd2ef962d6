// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/apperror"
	"vaiven/internal/text"
)

const defaultPageSize = 30

// TimeKey is the sort key of a list ordered by time, with the id as tie-breaker.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// Newest precedes every row of a newest-first list.
var Newest = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// Page selects the Size rows that follow the sort key After.
type Page[Key any] struct {
	After Key
	Size  int
}

// Parse reads the cursor and limit parameters. Without a cursor, the page starts after firstKey.
func Parse[Key any](cursor *string, limit *int, firstKey Key) (Page[Key], error) {
	page := Page[Key]{After: firstKey, Size: defaultPageSize}
	if limit != nil {
		page.Size = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	// Request validation cannot see inside the cursor.
	if err != nil || !text.IsStorableJSON(keyJSON) || json.Unmarshal(keyJSON, &page.After) != nil {
		return page, apperror.NewFieldError("cursor")
	}
	return page, nil
}

// RowLimit is the query's LIMIT. The extra row shows whether another page exists.
func (p Page[Key]) RowLimit() int {
	return p.Size + 1
}

// Cut trims rows to the page size and returns the next page's cursor, or nil on the last page.
// It panics if Key cannot be encoded as JSON.
func Cut[Row, Key any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= page.Size {
		return rows, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[page.Size-1]))
	if err != nil {
		panic(fmt.Errorf("encode cursor key: %w", err))
	}
	return rows[:page.Size], new(base64.RawURLEncoding.EncodeToString(keyJSON))
}

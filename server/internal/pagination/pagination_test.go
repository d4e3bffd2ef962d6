package pagination

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/apperror"
)

func TestCut_ReturnsCursorOfLastIncludedRow(t *testing.T) {
	t.Parallel()
	rows, cursor := Cut(Page[string]{Size: 2}, []string{"a", "b", "c"}, strings.ToUpper)

	nextPage, err := Parse(cursor, nil, "")

	require.NoError(t, err)
	assert.Equal(t, []string{"a", "b"}, rows)
	assert.Equal(t, "B", nextPage.After)
}

func TestCut_ReturnsNoCursorOnLastPage(t *testing.T) {
	t.Parallel()
	_, cursor := Cut(Page[string]{Size: 2}, []string{"a", "b"}, strings.ToUpper)
	assert.Nil(t, cursor)
}

func TestParse_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	encode := base64.RawURLEncoding.EncodeToString
	for _, cursor := range []string{"!", encode([]byte("12")), encode([]byte(`"\u0000"`))} {
		_, err := Parse(&cursor, nil, "")
		assert.ErrorIs(t, err, apperror.ErrInvalidField, "cursor %q", cursor)
	}
}

func TestParse_KeepsKeyThatResemblesNULEscape(t *testing.T) {
	t.Parallel()
	_, cursor := Cut(Page[string]{Size: 1}, []string{`\u0000`, "b"}, strings.ToLower)

	nextPage, err := Parse(cursor, nil, "")

	require.NoError(t, err)
	assert.Equal(t, `\u0000`, nextPage.After)
}

package fleet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEncodeCSV_KeepsFormulasAsText(t *testing.T) {
	expectedFields := map[string]string{
		"=1+1": "'=1+1", "+598": "'+598", "-2": "'-2", "@SUM(A1)": "'@SUM(A1)", "Ana;=1+1": "Ana;'=1+1", "SBA-1234": "SBA-1234",
	}
	for field, expectedField := range expectedFields {
		content, err := encodeCSV([][]string{{field}})

		require.NoError(t, err)
		assert.Equal(t, byteOrderMark+expectedField+"\r\n", string(content))
	}
}

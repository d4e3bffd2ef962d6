package fleet

import (
	"bytes"
	"encoding/csv"
	"regexp"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

// formulaPattern matches where a spreadsheet would start a formula: at the start of a field, or
// after a character that it may use as the separator, such as the semicolon of Spanish locales.
var formulaPattern = regexp.MustCompile(`(^|[;\t\r\n])([ "]*[=+\-@])`)

// encodeCSV encodes records so that a spreadsheet evaluates none of their text.
func encodeCSV(records [][]string) ([]byte, error) {
	for _, record := range records {
		for index, field := range record {
			record[index] = formulaPattern.ReplaceAllString(field, "$1'$2")
		}
	}
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	err := writer.WriteAll(records)
	return buffer.Bytes(), err
}

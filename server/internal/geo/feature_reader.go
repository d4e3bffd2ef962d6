package geo

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"vaiven/internal/db"
)

const (
	// maxLineBytes admits the outline of a country, which a city extract can include.
	maxLineBytes = 64 << 20
	gzipMagic    = "\x1f\x8b"
	// linePadding is white space and the record separator of RFC 8142.
	linePadding = "\x1e \t\r"
)

// readAddresses calls onAddress for each usable feature of a GeoJSON text sequence, plain or
// gzip-compressed. An error in the input names its line.
func readAddresses(input io.Reader, onAddress func(db.Address) error) error {
	decompressed, err := decompressInput(input)
	if err != nil {
		return fmt.Errorf("line 1: read gzip header: %w", err)
	}
	scanner := bufio.NewScanner(transform.NewReader(decompressed, unicode.BOMOverride(transform.Nop)))
	scanner.Buffer(nil, maxLineBytes)

	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		line := bytes.Trim(scanner.Bytes(), linePadding)
		if len(line) == 0 {
			continue
		}
		address, isUsable, err := parseFeature(line)
		if err != nil {
			return fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if !isUsable {
			continue
		}
		if err := onAddress(address); err != nil {
			return err
		}
	}
	if errors.Is(scanner.Err(), io.ErrUnexpectedEOF) {
		return fmt.Errorf("line %d: the compressed file is truncated", lineNumber)
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("line %d: %w", lineNumber, err)
	}
	return nil
}

func decompressInput(input io.Reader) (io.Reader, error) {
	buffered := bufio.NewReader(input)
	// A read error recurs on the next read, where it gets a line number.
	if magic, _ := buffered.Peek(len(gzipMagic)); string(magic) == gzipMagic {
		return gzip.NewReader(buffered)
	}
	return buffered, nil
}

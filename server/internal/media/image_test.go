package media

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging/apng"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func encodePNG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, picture))
	return buffer.Bytes()
}

// encodeRotatedJPEG returns a 40 × 20 JPEG whose EXIF data asks for a quarter turn and ends with "GPS-SECRET".
func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewRGBA(image.Rect(0, 0, 40, 20)), nil))
	const orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" + orientationEntry + "\x00\x00\x00\x00GPS-SECRET"
	segmentHeader := []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}
	return slices.Concat(buffer.Bytes()[:2], segmentHeader, []byte(exif), buffer.Bytes()[2:])
}

func convertAndDecode(t *testing.T, original []byte) (picture image.Image, format string) {
	t.Helper()
	converted, _, err := convertImage(original)
	require.NoError(t, err)
	picture, format, err = image.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return picture, format
}

func TestConvertImage_RotatesPhotoUpright(t *testing.T) {
	picture, _ := convertAndDecode(t, encodeRotatedJPEG(t))

	assert.Equal(t, image.Pt(20, 40), picture.Bounds().Size())
}

func TestConvertImage_AcceptsPhotoWithDamagedEXIF(t *testing.T) {
	picture, _ := convertAndDecode(t, bytes.Replace(encodeRotatedJPEG(t), []byte("MM"), []byte("??"), 1))

	assert.Equal(t, image.Pt(40, 20), picture.Bounds().Size())
}

func TestConvertImage_RemovesMetadata(t *testing.T) {
	converted, _, err := convertImage(encodeRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(converted), "GPS-SECRET")
}

func TestConvertImage_ShrinksLongestSideTo1600Pixels(t *testing.T) {
	picture, _ := convertAndDecode(t, encodePNG(t, image.NewGray(image.Rect(0, 0, 3200, 100))))

	assert.Equal(t, image.Pt(1600, 50), picture.Bounds().Size())
}

func TestConvertImage_KeepsOnePixelOfVeryNarrowImage(t *testing.T) {
	picture, _ := convertAndDecode(t, encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 5000))))

	assert.Equal(t, image.Pt(1, 1600), picture.Bounds().Size())
}

func TestConvertImage_StoresOpaqueImageAsJPEG(t *testing.T) {
	_, format := convertAndDecode(t, encodePNG(t, image.NewGray(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, "jpeg", format)
}

func TestConvertImage_KeepsTransparency(t *testing.T) {
	picture, _ := convertAndDecode(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, color.NRGBA{}, picture.At(0, 0))
}

func TestConvertImage_RejectsHeaderOver50Megapixels(t *testing.T) {
	content := encodePNG(t, image.NewGray(image.Rect(0, 0, 10_000, 1)))
	headerChunk := content[12:29]
	binary.BigEndian.PutUint32(headerChunk[8:], 5001) // height
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(headerChunk))

	_, _, err := convertImage(content)

	assert.ErrorIs(t, err, ErrImageTooLarge)
}

func TestConvertImage_RejectsAnimation(t *testing.T) {
	frame := apng.Frame{Image: image.NewNRGBA(image.Rect(0, 0, 8, 8))}
	var content bytes.Buffer
	require.NoError(t, apng.Encode(&content, apng.APNG{Frames: []apng.Frame{frame, frame}}))

	_, _, err := convertImage(content.Bytes())

	assert.ErrorIs(t, err, ErrUnsupportedImage)
}

func TestConvertImage_RejectsOtherContent(t *testing.T) {
	validPNG := encodePNG(t, image.NewGray(image.Rect(0, 0, 64, 64)))
	contents := map[string][]byte{
		"empty":         nil,
		"SVG":           []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"GIF":           []byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"),
		"truncated PNG": validPNG[:len(validPNG)-30],
	}
	for name, content := range contents {
		_, _, err := convertImage(content)

		assert.ErrorIs(t, err, ErrUnsupportedImage, name)
	}
}

package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
)

const (
	maxPixelCount = 50_000_000
	maxSidePixels = 1600
	jpegQuality   = 85
)

var supportedFormats = []string{"jpeg", "png", "webp"}

// convertImage returns original upright, resized and without metadata: as JPEG, or as PNG if it has
// transparent pixels.
func convertImage(original []byte) (converted []byte, extension string, err error) {
	if err := validateImageHeader(original); err != nil {
		return nil, "", err
	}
	decoded, err := imaging.Decode(bytes.NewReader(original), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, "", ErrUnsupportedImage
	}
	resized := imaging.Fit(decoded, maxSidePixels, maxSidePixels, imaging.CatmullRom)

	var buffer bytes.Buffer
	if imaging.IsOpaque(resized) {
		err = jpeg.Encode(&buffer, resized, &jpeg.Options{Quality: jpegQuality})
		return buffer.Bytes(), ".jpg", err
	}
	err = png.Encode(&buffer, resized)
	return buffer.Bytes(), ".png", err
}

// validateImageHeader bounds the memory that decoding needs. Animations are rejected because
// imaging decodes all their frames.
func validateImageHeader(original []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil || !slices.Contains(supportedFormats, format) {
		return ErrUnsupportedImage
	}
	if header.Width*header.Height > maxPixelCount {
		return ErrImageTooLarge
	}
	metadata, _, err := autometa.Load(bytes.NewReader(original))
	if err != nil || metadata == nil || metadata.HasFrames {
		return ErrUnsupportedImage
	}
	return nil
}

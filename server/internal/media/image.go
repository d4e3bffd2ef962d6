package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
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
	metadata, err := readMetadata(original)
	if err != nil {
		return nil, "", err
	}
	// Damaged EXIF data does not make the pixels unusable.
	_, exifErr := metadata.Exif()
	decoded, err := imaging.Decode(bytes.NewReader(original),
		imaging.Backends(imaging.GO_IMAGE), imaging.AutoOrientation(exifErr == nil), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
	if err != nil {
		return nil, "", ErrUnsupportedImage
	}
	resized := convertToSRGB(imaging.Fit(decoded, maxSidePixels, maxSidePixels, imaging.CatmullRom), metadata)

	var buffer bytes.Buffer
	if imaging.IsOpaque(resized) {
		err = jpeg.Encode(&buffer, resized, &jpeg.Options{Quality: jpegQuality})
		return buffer.Bytes(), ".jpg", err
	}
	err = png.Encode(&buffer, resized)
	return buffer.Bytes(), ".png", err
}

// convertToSRGB applies the embedded colour profile, if it is usable. Doing so after resizing,
// instead of while decoding, saves several seconds on a phone photo.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	profile, err := metadata.ICCProfile()
	if err != nil || profile == nil {
		return picture
	}
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, picture)
	if err != nil {
		return picture
	}
	return converted
}

// readMetadata rejects what would need too much memory to decode: more than 50 megapixels, or an
// animation, of which imaging decodes every frame.
func readMetadata(original []byte) (*meta.Data, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil || !slices.Contains(supportedFormats, format) {
		return nil, ErrUnsupportedImage
	}
	if header.Width*header.Height > maxPixelCount {
		return nil, ErrImageTooLarge
	}
	metadata, _, err := autometa.Load(bytes.NewReader(original))
	if err != nil || metadata == nil || metadata.HasFrames {
		return nil, ErrUnsupportedImage
	}
	return metadata, nil
}

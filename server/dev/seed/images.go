package seed

import (
	"bytes"
	"context"
	"embed"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"mime/multipart"

	"golang.org/x/image/draw"
	"golang.org/x/image/webp"

	"vaiven/dev/account"
)

//go:embed illustrations/*.webp
var illustrationFiles embed.FS

var dishBackground = color.RGBA{0xFF, 0xEE, 0xE3, 0xFF}

func uploadCover(ctx context.Context, owner *account.Account, design cover) (string, error) {
	canvas := drawGradient(image.Rect(0, 0, 960, 540), design.startColor, design.endColor)
	// The side illustrations stay outside the central square, which thumbnails show, and inside
	// the crop of a 320 px wide menu header.
	err := errors.Join(
		drawIllustration(canvas, design.left, image.Rect(80, 275, 220, 415)),
		drawIllustration(canvas, design.center, image.Rect(335, 125, 625, 415)),
		drawIllustration(canvas, design.right, image.Rect(740, 185, 880, 325)),
	)
	if err != nil {
		return "", err
	}
	return uploadImage(ctx, owner, canvas)
}

func uploadIllustration(ctx context.Context, owner *account.Account, name string) (string, error) {
	canvas := drawGradient(image.Rect(0, 0, 400, 400), dishBackground, dishBackground)
	if err := drawIllustration(canvas, name, canvas.Bounds().Inset(72)); err != nil {
		return "", err
	}
	return uploadImage(ctx, owner, canvas)
}

// drawGradient fills bounds from startColor on the left to endColor on the right.
func drawGradient(bounds image.Rectangle, startColor, endColor color.RGBA) *image.RGBA {
	canvas := image.NewRGBA(bounds)
	draw.Draw(canvas, bounds, image.NewUniform(startColor), image.Point{}, draw.Src)
	for x := range bounds.Dx() {
		column := image.Rect(x, 0, x+1, bounds.Dy())
		opacity := image.NewUniform(color.Alpha{A: uint8(0xFF * x / (bounds.Dx() - 1))})
		draw.DrawMask(canvas, column, image.NewUniform(endColor), image.Point{}, opacity, image.Point{}, draw.Over)
	}
	return canvas
}

func drawIllustration(canvas *image.RGBA, name string, bounds image.Rectangle) error {
	file, err := illustrationFiles.ReadFile("illustrations/" + name + ".webp")
	if err != nil {
		return err
	}
	illustration, err := webp.Decode(bytes.NewReader(file))
	if err != nil {
		return fmt.Errorf("decode illustration %q: %w", name, err)
	}
	draw.BiLinear.Scale(canvas, bounds, illustration, illustration.Bounds(), draw.Over, nil)
	return nil
}

func uploadImage(ctx context.Context, owner *account.Account, picture image.Image) (string, error) {
	var requestBody bytes.Buffer
	form := multipart.NewWriter(&requestBody)
	part, err := form.CreateFormFile("file", "image.jpg")
	if err != nil {
		return "", err
	}
	if err := errors.Join(jpeg.Encode(part, picture, &jpeg.Options{Quality: 95}), form.Close()); err != nil {
		return "", err
	}
	upload, err := owner.UploadFileWithBodyWithResponse(ctx, form.FormDataContentType(), &requestBody)
	if err != nil {
		return "", err
	}
	return upload.JSON201.URL, nil
}

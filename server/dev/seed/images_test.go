package seed

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDrawGradient_ChangesEvenlyAcrossWholeWidth(t *testing.T) {
	canvas := drawGradient(image.Rect(0, 0, 101, 1), color.RGBA{A: 0xFF}, color.RGBA{R: 200, A: 0xFF})

	for _, x := range []int{0, 10, 50, 90, 100} {
		assert.InDelta(t, 2*x, canvas.RGBAAt(x, 0).R, 1, "column %d", x)
	}
}

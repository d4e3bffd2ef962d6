// Package property runs rapid's property tests with a fixed seed, so that every run checks the same
// cases. The flag -rapid.seed=N selects other cases, and -rapid.seed=0 random ones.
package property

import (
	"flag"

	"pgregory.net/rapid"
)

// Check is rapid.Check. Tests call it through this package, whose import sets the seed.
var Check = rapid.Check

func init() {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
}

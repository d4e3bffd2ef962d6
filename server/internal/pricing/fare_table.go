package pricing

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// Price is an entry of the fare table in thousandths of a whole currency unit, so that
// fares are calculated without floating-point error in every currency.
type Price int64

// WholeUnit is one whole currency unit.
const WholeUnit Price = 1000

// pricePattern excludes a comma before three digits, which could be a thousands separator.
var pricePattern = regexp.MustCompile(`^(\d{1,7})(?:\.(\d{1,3})|,(\d{1,2}))?$`)

// UnmarshalText parses whole currency units, such as "12", "1.5" or "1,5".
func (p *Price) UnmarshalText(text []byte) error {
	groups := pricePattern.FindStringSubmatch(strings.TrimSpace(string(text)))
	if groups == nil {
		return fmt.Errorf("price %q must be a number such as 1500 or 1.5, below 10000000, without thousands separators", text)
	}
	thousandths := (groups[2] + groups[3] + "000")[:3]
	value, err := strconv.ParseInt(groups[1]+thousandths, 10, 64)
	*p = Price(value)
	return err
}

// Rate holds the inputs of fare = Base + PerKm × km + PerMinute × minutes.
type Rate struct {
	Base      Price `env:"BASE"`
	PerKm     Price `env:"PER_KM"`
	PerMinute Price `env:"PER_MINUTE"`
}

// FareTable holds the host's rates. The tags name the settings that override DefaultFareTable.
type FareTable struct {
	Economy Rate `envPrefix:"FARE_ECONOMY_"`
	Comfort Rate `envPrefix:"FARE_COMFORT_"`
	XL      Rate `envPrefix:"FARE_XL_"`
	Parcel  Rate `envPrefix:"FARE_PARCEL_"`
	Food    Rate `envPrefix:"FARE_FOOD_"`

	SmallParcelSurcharge  Price `env:"FARE_PARCEL_SIZE_S"`
	MediumParcelSurcharge Price `env:"FARE_PARCEL_SIZE_M"`
	LargeParcelSurcharge  Price `env:"FARE_PARCEL_SIZE_L"`
}

// DefaultFareTable returns the rates that apply without FARE_* settings.
func DefaultFareTable() FareTable {
	return FareTable{
		Economy: Rate{Base: 50 * WholeUnit, PerKm: 12 * WholeUnit, PerMinute: WholeUnit},
		Comfort: Rate{Base: 80 * WholeUnit, PerKm: 16 * WholeUnit, PerMinute: WholeUnit * 3 / 2},
		XL:      Rate{Base: 100 * WholeUnit, PerKm: 20 * WholeUnit, PerMinute: 2 * WholeUnit},
		Parcel:  Rate{Base: 40 * WholeUnit, PerKm: 10 * WholeUnit},
		Food:    Rate{Base: 30 * WholeUnit, PerKm: 8 * WholeUnit},

		MediumParcelSurcharge: 20 * WholeUnit,
		LargeParcelSurcharge:  50 * WholeUnit,
	}
}

// GetRideRate returns the rate of rideClass, or false for a class that serves no rides.
func (t FareTable) GetRideRate(rideClass string) (Rate, bool) {
	rate, isRideClass := map[string]Rate{"economy": t.Economy, "comfort": t.Comfort, "xl": t.XL}[rideClass]
	return rate, isRideClass
}

// GetParcelRate returns the parcel rate with the surcharge of size (S, M or L) in its base.
func (t FareTable) GetParcelRate(size string) Rate {
	surcharges := map[string]Price{"S": t.SmallParcelSurcharge, "M": t.MediumParcelSurcharge, "L": t.LargeParcelSurcharge}
	rate := t.Parcel
	rate.Base += surcharges[size]
	return rate
}

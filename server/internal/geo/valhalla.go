package geo

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/twpayne/go-polyline"
)

const (
	valhallaTimeout = 3 * time.Second
	// maxRoadOffsetM limits how far Valhalla moves a point to reach a road. With its default of
	// 35 km, a point beyond the map would be priced as if it were on the map's edge.
	maxRoadOffsetM = 1000
)

var (
	// noRouteErrorCodes are Valhalla's codes for unconnected regions, no road nearby and no path.
	noRouteErrorCodes = []int{170, 171, 441, 442, 443}
	// shapeCodec decodes whole microdegrees, whose sums have no rounding error.
	shapeCodec = polyline.Codec{Dim: 2, Scale: 1}
)

type valhallaLocation struct {
	Lat          float64 `json:"lat"`
	Lon          float64 `json:"lon"`
	SearchCutoff int     `json:"search_cutoff"`
}

type valhallaRequest struct {
	Locations      []valhallaLocation `json:"locations"`
	Costing        string             `json:"costing"`
	DirectionsType string             `json:"directions_type"`
}

type valhallaResponse struct {
	ErrorCode int `json:"error_code"`
	Trip      struct {
		Summary struct {
			LengthKm float64 `json:"length"`
			TimeS    float64 `json:"time"`
		} `json:"summary"`
		Legs []struct {
			Shape string `json:"shape"`
		} `json:"legs"`
	} `json:"trip"`
}

// ValhallaRouter is a Router that follows the roads, using the host's Valhalla service.
type ValhallaRouter struct {
	routeURL string
	client   *http.Client
	logger   *slog.Logger
}

// NewValhallaRouter returns a router for the Valhalla service at baseURL.
func NewValhallaRouter(baseURL string, logger *slog.Logger) *ValhallaRouter {
	return &ValhallaRouter{
		routeURL: strings.TrimSuffix(baseURL, "/") + "/route",
		client:   &http.Client{Timeout: valhallaTimeout},
		logger:   logger,
	}
}

// CalculateRoute implements Router.
func (v *ValhallaRouter) CalculateRoute(ctx context.Context, from, to Point) (Route, error) {
	if err := validateEndpoints(from, to); err != nil {
		return Route{}, err
	}
	route, err := v.requestRoute(ctx, from, to)
	switch {
	case errors.Is(err, ErrRouteNotFound), errors.Is(err, context.Canceled):
		return Route{}, err
	case err != nil:
		v.logger.WarnContext(ctx, "Valhalla request failed", "error", err)
		return Route{}, ErrRoutingUnavailable
	case route.DistanceM > MaxRouteDistanceM:
		return Route{}, ErrRouteTooLong
	default:
		return route, nil
	}
}

func (v *ValhallaRouter) requestRoute(ctx context.Context, from, to Point) (Route, error) {
	requestBody, err := json.Marshal(valhallaRequest{
		Locations:      []valhallaLocation{{from.Lat, from.Lng, maxRoadOffsetM}, {to.Lat, to.Lng, maxRoadOffsetM}},
		Costing:        "auto",
		DirectionsType: "none",
	})
	if err != nil {
		return Route{}, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, v.routeURL, bytes.NewReader(requestBody))
	if err != nil {
		return Route{}, fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := v.client.Do(request)
	if err != nil {
		return Route{}, fmt.Errorf("send request: %w", err)
	}
	defer response.Body.Close()

	var responseBody valhallaResponse
	if err := json.NewDecoder(response.Body).Decode(&responseBody); err != nil {
		return Route{}, fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	return responseBody.toRoute()
}

func (r valhallaResponse) toRoute() (Route, error) {
	if slices.Contains(noRouteErrorCodes, r.ErrorCode) {
		return Route{}, ErrRouteNotFound
	}
	if len(r.Trip.Legs) != 1 {
		return Route{}, fmt.Errorf("response has error_code %d and %d legs, expected 1 leg", r.ErrorCode, len(r.Trip.Legs))
	}
	coordinates, _, err := shapeCodec.DecodeCoords([]byte(r.Trip.Legs[0].Shape))
	if err != nil {
		return Route{}, fmt.Errorf("decode shape: %w", err)
	}

	points := make([]Point, len(coordinates))
	for index, coordinate := range coordinates {
		points[index] = Point{Lat: coordinate[0] / 1e6, Lng: coordinate[1] / 1e6}
	}
	return Route{
		DistanceM: int(math.Round(r.Trip.Summary.LengthKm * 1000)),
		DurationS: int(math.Round(r.Trip.Summary.TimeS)),
		Metric:    MetricRoad,
		Points:    points,
	}, nil
}

import { Card } from '@/components/ui/card'
import { ChoiceField } from '@/components/ui/choice-field'
import { Text } from '@/components/ui/text'
import { useColors } from '@/lib/hooks/use-colors'
import { formatDate, type Region } from '@/lib/rules/format'
import { addDays, type LocalDate } from '@/lib/rules/local-time'
import { describeTrend, measures, plotTrend, type Measure, type Period } from '@/lib/rules/trends'
import { TREND_DAYS, type TrendPoint } from '@clementine/contract/trends'
import { Fragment, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg'

export function TrendCharts({
  points,
  today,
  region,
  onlyDays,
}: {
  points: TrendPoint[]
  today: LocalDate
  region: Region
  onlyDays?: number
}): ReactNode {
  const [days, setDays] = useState(onlyDays ?? 7)
  return (
    <View className="gap-4">
      {!onlyDays && (
        <ChoiceField
          compact
          label="Show the last"
          choices={PERIODS}
          value={days}
          onChange={setDays}
        />
      )}
      <View className="flex-row flex-wrap gap-4">
        <TrendChart measure="pain" period={{ today, days }} {...{ points, region }} />
        <TrendChart measure="mood" period={{ today, days }} {...{ points, region }} />
      </View>
    </View>
  )
}

const PERIODS = [7, TREND_DAYS].map((value) => ({ value, label: `${value} days` }))
const HEIGHT = 150

function TrendChart({
  points,
  measure,
  period,
  region,
}: {
  points: TrendPoint[]
  measure: Measure
  period: Period
  region: Region
}): ReactNode {
  const colors = useColors()
  const [width, setWidth] = useState(250)
  const ink = colors[measure === 'pain' ? 'chart-1' : 'chart-2']
  const { title } = measures[measure]
  const { rules, dots, line, left } = plotTrend(points, measure, period, width, HEIGHT)
  return (
    <Card title={title} className="shrink grow basis-72 gap-2">
      <Text aria-live="polite">{describeTrend(points, measure, period)}</Text>
      <View
        accessible
        role="img"
        aria-label={`${title} chart, last ${period.days} days`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <Svg width="100%" height={HEIGHT}>
          {rules.map(({ y, label }) => (
            <Fragment key={label}>
              <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
              <SvgText
                x={left - 8}
                y={y + 6}
                textAnchor="end"
                fontSize={18}
                fontFamily="Geist_400Regular"
                fill={colors['muted-foreground']}>
                {label}
              </SvgText>
            </Fragment>
          ))}
          {line ? (
            <Path d={line} fill="none" stroke={ink} strokeWidth={3} strokeLinejoin="round" />
          ) : null}
          {dots.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={period.days > 7 ? 4 : 7} fill={ink} />
          ))}
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2" style={{ paddingLeft: left }}>
        <Text variant="small" color="muted-foreground">
          {formatDate(addDays(period.today, 1 - period.days), region, {
            day: 'numeric',
            month: 'short',
          })}
        </Text>
        <Text variant="small" color="muted-foreground">
          Today
        </Text>
      </View>
    </Card>
  )
}
